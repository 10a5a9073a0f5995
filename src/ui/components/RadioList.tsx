import type { ReactNode } from 'react';
import type { ChoiceProps } from './choice';
import { Dot } from './Dot';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <ListRow
            key={index}
            role="radio"
            aria-checked={chosen}
            aria-label={option.label}
            accessibilityHint={option.detail}
            title={option.label}
            detail={option.detail}
            leading={option.dot ? <Dot color={option.dot} /> : null}
            trailing={
              <Icon
                name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
                color={chosen ? 'goldText' : 'soft'}
                size={22}
              />
            }
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </RowGroup>
  );
}
