import type { ReactElement } from 'react';

import { useCommands } from '../../data/hooks/session';
import type { LoadStatus } from '../../data/hooks/types';
import { DocumentLoading } from './DocumentLoading';
import { DocumentMessage } from './DocumentMessage';

const PROBLEMS_BY_STATUS = {
  ready: 'no_documents',
  error: 'load_failed',
  offline: 'offline',
} as const;

/** Explains a list of attachments that has no items. */
export function DocumentListStatus({ status }: { status: LoadStatus }): ReactElement {
  const commands = useCommands();
  if (status === 'loading') return <DocumentLoading />;
  return (
    <DocumentMessage problem={PROBLEMS_BY_STATUS[status]} onRetry={() => void commands.refresh()} />
  );
}
