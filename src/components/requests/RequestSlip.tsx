import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OrnamentDivider } from '@/components/ui/OrnamentDivider';
import { PillButton } from '@/components/ui/PillButton';
import { SurfaceCard } from '@/components/ui/SurfaceCard';
import type { ColorName } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { maxTextScales } from '@/constants/typography';
import { useTheme } from '@/context/ThemeProvider';
import { addPendingNames, splitIntoSlips } from '@/lib/requests/draft';
import { MAX_NAME_COUNT } from '@/lib/requests/limits';
import type { RequestDraft } from '@/lib/requests/types';

import { KIND_COLORS } from './kinds';
import { SlipNameInput } from './SlipNameInput';

interface SlipLineProps extends PropsWithChildren {
  /** Undefined for the input line of a full slip. */
  lineNumber: number | undefined;
  ruleColor: ColorName;
}

function SlipLine({ lineNumber, ruleColor, children }: SlipLineProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.line, { borderColor: colors[ruleColor] }]}>
      <AppText
        variant="caption"
        color="onSurfaceVariant"
        maxScale={maxTextScales.tab}
        style={styles.lineNumber}
      >
        {lineNumber}
      </AppText>
      {children}
    </View>
  );
}

interface SlipPagerProps {
  slipIndex: number;
  slipCount: number;
  onChange: (slipIndex: number) => void;
}

function SlipPager({ slipIndex, slipCount, onChange }: SlipPagerProps): ReactElement {
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label="Previous slip"
        disabled={slipIndex === 0}
        onPress={() => onChange(slipIndex - 1)}
      />
      <AppText aria-live="polite" variant="smallLabel" align="center" style={styles.shrink}>
        Slip {slipIndex + 1} of {slipCount}
      </AppText>
      <IconButton
        icon="chevron-right"
        label="Next slip"
        disabled={slipIndex === slipCount - 1}
        onPress={() => onChange(slipIndex + 1)}
      />
    </View>
  );
}

interface RequestSlipProps {
  draft: RequestDraft;
  onChange: (changes: Partial<RequestDraft>) => void;
  /** Called after the text of the name field is added. */
  onAdd: () => void;
  onImport: () => void;
}

export function RequestSlip({ draft, onChange, onAdd, onImport }: RequestSlipProps): ReactElement {
  const { colors } = useTheme();
  const [selectedSlipIndex, setSelectedSlipIndex] = useState(0);
  const slips = splitIntoSlips(draft.names);
  const slipIndex = Math.min(selectedSlipIndex, slips.length - 1);
  const names = slips[slipIndex] ?? [];
  const color = KIND_COLORS[draft.kind];
  const frameColor = { borderColor: colors[color] };

  function addNames(pendingText: string): void {
    onChange(addPendingNames({ ...draft, pendingText }));
    setSelectedSlipIndex(slips.length - 1);
    onAdd();
  }

  function removeName(name: string): void {
    onChange({ names: draft.names.filter((otherName) => otherName !== name), notices: [] });
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={[styles.outerFrame, frameColor]}>
        <View style={[styles.innerFrame, frameColor]}>
          <View style={styles.heading}>
            <Icon name="orthodox-cross" size={40} color={color} />
            <AppText role="heading" variant="display" color={color} align="center">
              For the {draft.kind}&nbsp;of
            </AppText>
            <OrnamentDivider color={color} />
          </View>
          {slips.length > 1 && (
            <SlipPager
              slipIndex={slipIndex}
              slipCount={slips.length}
              onChange={setSelectedSlipIndex}
            />
          )}
          {names.map((name, index) => (
            <SlipLine key={name} lineNumber={index + 1} ruleColor="divider">
              <AppText variant="name" maxScale={maxTextScales.title} style={styles.name}>
                {name}
              </AppText>
              <IconButton
                icon="close"
                label={`Remove ${name}`}
                color="onSurfaceVariant"
                size={20}
                onPress={() => removeName(name)}
              />
            </SlipLine>
          ))}
          <SlipLine
            lineNumber={names.length < MAX_NAME_COUNT ? names.length + 1 : undefined}
            ruleColor="outline"
          >
            <SlipNameInput
              text={draft.pendingText}
              onChange={(pendingText) => onChange({ pendingText })}
              onAdd={addNames}
            />
          </SlipLine>
          <View style={styles.footer}>
            <PillButton
              variant="text"
              icon="notebook-outline"
              label="Import from my list"
              maxScale={maxTextScales.caption}
              onPress={onImport}
              style={styles.importButton}
            />
            <AppText variant="caption" color="onSurfaceVariant">
              {names.length} of {MAX_NAME_COUNT}
            </AppText>
          </View>
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 7 },
  outerFrame: { padding: 3, borderWidth: 1.5, borderRadius: radii.icon - 2 },
  innerFrame: {
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.icon / 2,
  },
  heading: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  shrink: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
  lineNumber: { minWidth: 28 },
  name: { flex: 1, paddingVertical: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  importButton: { maxWidth: '100%', paddingHorizontal: 0 },
});
