import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusReturn } from '../hooks/useFocusReturn';
import { useIsWide } from '../hooks/useIsWide';
import { SPACE } from '../theme/metrics';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { Column, Row } from './Stack';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Gives the sheet a fixed height for a child that scrolls itself, such as a virtualized list. */
  hasList?: boolean;
  isHidden?: boolean;
  /** iOS only: called once `isHidden` has taken effect, when another view can be presented. */
  onHidden?: () => void;
}

const DIALOG_WIDTH = 480;
const LIST_SHEET_HEIGHT = 620;

/** A bottom sheet on phones and a dialog on wide screens. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  hasList = false,
  isHidden = false,
  onHidden,
  children,
}: Props): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={!isHidden}
      onDismiss={onHidden}
      onRequestClose={onClose}
    >
      <Column position="absolute" inset={0} backgroundColor="scrim" aria-hidden onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isWide && styles.centered, { paddingTop: insets.top + SPACE.xl }]}
      >
        <SlideIn
          offset={isWide ? SPACE.md : 64}
          style={{
            flexShrink: 1,
            width: isWide ? DIALOG_WIDTH : '100%',
            height: hasList ? LIST_SHEET_HEIGHT : undefined,
            marginBottom: isWide ? SPACE.xl : 0,
          }}
        >
          <Column
            flexGrow={hasList ? 1 : 0}
            flexShrink={1}
            overflow="hidden"
            backgroundColor="surface"
            borderRadius="sheet"
            {...(!isWide && {
              borderBottomLeftRadius: 0,
              borderBottomRightRadius: 0,
              paddingBottom: insets.bottom,
            })}
          >
            <Row justifyContent="space-between" paddingLeft="lg" paddingRight="sm" paddingTop="md">
              <Heading size="section" level={2} numberOfLines={3}>
                {title}
              </Heading>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            {hasList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
          </Column>
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  centered: { justifyContent: 'center' },
  // In Yoga, a growing child stretches an auto-height parent to the whole screen.
  scrollView: { flexGrow: 0 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.xs },
});
