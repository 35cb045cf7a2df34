import type { Item } from '@waystamp/domain/records';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ContentColumn, Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { useIsWide } from '../../hooks/useIsWide';
import { DocumentPreview } from '../documents/DocumentPreview';
import { DecisionBar } from './DecisionBar';
import { ReviewDetails } from './ReviewDetails';

/** The window width from which the receipt fits beside the details, next to rail and queue. */
const SIDE_BY_SIDE_BREAKPOINT = 1240;
const DETAILS_WIDTH = 372;

interface Props {
  item: Item;
  header: ReactNode;
  onDecided?: () => void;
}

function PlainFooter({ children }: PropsWithChildren): ReactElement {
  return (
    <ContentColumn gap="sm" paddingTop="md" paddingBottom="xl">
      {children}
    </ContentColumn>
  );
}

/** One item under review. Mount it with the item's id as its key. */
export function Review({ item, header, onDecided }: Props): ReactElement {
  const isWide = useIsWide();
  const isSideBySide =
    useWindowDimensions().width >= SIDE_BY_SIDE_BREAKPOINT && item.item_type === 'expense';
  const preview = item.item_type === 'expense' && (
    <DocumentPreview expense={item} fill={isSideBySide} />
  );
  return (
    <Row flex={1} minHeight={0} alignItems="stretch" backgroundColor="background">
      {isSideBySide && (
        <Column flex={1} paddingVertical="xl" paddingLeft="lg">
          {preview}
        </Column>
      )}
      <Column {...(isSideBySide ? { width: DETAILS_WIDTH } : { flex: 1 })}>
        <Screen
          header={header}
          footer={
            <DecisionBar
              item={item}
              Container={isWide ? PlainFooter : ScreenFooter}
              onDecided={onDecided}
            />
          }
        >
          <ScreenContent>
            <ReviewDetails item={item} preview={!isSideBySide && preview} />
          </ScreenContent>
        </Screen>
      </Column>
    </Row>
  );
}
