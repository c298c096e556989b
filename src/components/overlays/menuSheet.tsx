import { CardList, CardRow } from '../Card';
import { Icon, type IconName } from '../Icon';
import { closeSheet, showSheet } from './sheet';

export interface MenuItem {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Set on every item to make the menu a single choice. */
  isSelected?: boolean;
  onPress(): void;
}

function MenuRow({ isDestructive, isSelected, onPress, ...rowProps }: MenuItem) {
  return (
    <CardRow
      {...rowProps}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      color={isDestructive ? 'negative' : undefined}
      trailing={isSelected && <Icon name="checkmark" color="accent" />}
      style={{ minHeight: 52 }}
      onPress={() => {
        closeSheet();
        onPress();
      }}
    />
  );
}

/** Opens a sheet of actions or choices. Picking one closes it. */
export function showMenuSheet(title: string, items: readonly MenuItem[]): void {
  showSheet({
    title,
    content: (
      <CardList>
        {items.map((item, index) => (
          <MenuRow key={index} {...item} />
        ))}
      </CardList>
    ),
  });
}
