import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { playLightHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/context/ThemeProvider';
import { useCopyText } from '@/hooks/useCopyText';
import type { BankDetail } from '@/lib/donate/donationDetails';

const FEEDBACK_DURATION_MS = 4000;

export function BankDetails({ details }: { details: BankDetail[] }): ReactElement {
  const { isLargeText } = useTheme();
  const copyText = useCopyText();
  const [copiedLabel, setCopiedLabel] = useState<string | null>(null);

  useEffect(() => {
    if (copiedLabel === null) {
      return;
    }
    const timer = setTimeout(() => setCopiedLabel(null), FEEDBACK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [copiedLabel]);

  async function copyDetail({ label, clipboardText }: BankDetail): Promise<void> {
    if (await copyText(clipboardText)) {
      setCopiedLabel(label);
      playLightHaptic();
      AccessibilityInfo.announceForAccessibility(`${label} copied`);
    }
  }

  return (
    <RowGroup dividerInset={spacing.card}>
      {details.map((detail) => {
        const isCopied = detail.label === copiedLabel;
        const color = isCopied ? 'success' : 'primary';
        return (
          <Touchable
            key={detail.label}
            aria-label={`Copy ${detail.label}: ${detail.displayText}`}
            onPress={() => copyDetail(detail)}
            style={[styles.detail, !isLargeText && styles.row]}
          >
            <View style={!isLargeText && styles.texts}>
              <AppText variant="caption" color="onSurfaceVariant">
                {detail.label}
              </AppText>
              <AppText variant="label">{detail.displayText}</AppText>
            </View>
            <View style={[styles.row, styles.action]}>
              <Icon name={isCopied ? 'check' : 'content-copy'} size={20} color={color} />
              <AppText variant="smallLabel" color={color}>
                {isCopied ? 'Copied' : 'Copy'}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  detail: { gap: spacing.xs, paddingHorizontal: spacing.card, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  // Wide enough for "Copied", so that the value beside it does not rewrap.
  action: { gap: spacing.xs, minWidth: 74, justifyContent: 'flex-end' },
});
