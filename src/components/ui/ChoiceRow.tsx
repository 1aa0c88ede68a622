import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const CHOICE_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'titleVariant' | 'style'
> {
  role: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

/** A row that is one radio button or checkbox as a whole. */
export function ChoiceRow({
  role,
  isChecked,
  titleVariant = 'label',
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const icon = CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked'];

  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      titleVariant={titleVariant}
      isHighlighted={role === 'radio' && isChecked}
      leading={<Icon name={icon} color={isChecked ? 'primary' : 'onSurfaceVariant'} />}
      trailing={null}
    />
  );
}
