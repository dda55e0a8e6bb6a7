import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheetCustom } from 'react-native-actionsheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  MAX_CONTENT_WIDTH,
  MAX_FONT_SCALE,
  OUTLINE_WIDTH,
  radius,
  spacing,
  typography,
  type ColorName,
} from '@/constants/theme';
import { useOverlayState, type ActionSheetOptions } from '@/contexts/overlay-context';
import { useFontScale } from '@/hooks/use-display';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './text';

/** Room for two lines of an option, and for one line of the title below the handle. */
const OPTION_TEXT_HEIGHT = 2 * typography.rowTitle.lineHeight;
const OPTION_PADDING = 10;
const TITLE_PADDING = 37;
/** iOS refuses to present a modal or a picker until it has dismissed the sheet's own modal. */
const ACTION_DELAY_MS = 100;

function renderOption(label: string, color: ColorName) {
  return (
    <View role="button" style={styles.option}>
      <Text variant="rowTitle" color={color} align="center" numberOfLines={2}>
        {label}
      </Text>
    </View>
  );
}

/** Opens when mounted. An action runs after the sheet has closed, so it may present a picker. */
export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetOptions & { onClose: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<ActionSheetCustom>(null);
  const fontScale = Math.min(useFontScale(), MAX_FONT_SCALE);
  useEffect(() => sheetRef.current?.show(), [fontScale]);

  // The library adds up these heights and margins to size the sheet, so they must be numbers.
  const height = OPTION_PADDING + OPTION_TEXT_HEIGHT * fontScale;
  const titleHeight = TITLE_PADDING + typography.label.lineHeight * fontScale;
  const row = { height, marginTop: 0, backgroundColor: colors.background };

  return (
    <ActionSheetCustom
      // The library sizes the sheet from its previous props, so new heights need a new instance.
      key={fontScale}
      ref={sheetRef}
      title={
        <View testID="action-sheet" style={styles.heading}>
          <View style={[styles.handle, { backgroundColor: colors.gridLine }]} />
          {!!title && (
            <Text
              role="heading"
              variant="label"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {title}
            </Text>
          )}
        </View>
      }
      options={[
        ...actions.map((action) =>
          renderOption(action.label, action.isDestructive ? 'danger' : 'text'),
        ),
        renderOption(t('actions.cancel'), 'link'),
      ]}
      cancelButtonIndex={actions.length}
      buttonUnderlayColor={colors.selected}
      onPress={(index) => {
        onClose();
        setTimeout(() => actions[index]?.onPress(), ACTION_DELAY_MS);
      }}
      styles={{
        wrapper: styles.wrapper,
        overlay: { opacity: 1, backgroundColor: colors.scrim },
        body: [styles.body, { backgroundColor: colors.background, borderColor: colors.outline }],
        titleBox: {
          height: title ? titleHeight : spacing.xl,
          backgroundColor: colors.transparent,
        },
        buttonBox: { ...row, borderBottomWidth: 1, borderColor: colors.divider },
        cancelButtonBox: {
          ...row,
          borderTopWidth: 1,
          borderColor: colors.divider,
          marginBottom: insets.bottom + spacing.sm,
        },
      }}
    />
  );
}

export function useActionSheet() {
  const { setOverlay } = useOverlayState();
  return useCallback(
    (options: ActionSheetOptions) => setOverlay({ kind: 'actionSheet', options }),
    [setOverlay],
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'center' },
  body: {
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
  },
  heading: {
    flex: 1,
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    gap: spacing.md,
  },
  handle: { width: 40, height: 4, borderRadius: radius.pill },
  option: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
