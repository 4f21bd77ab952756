import { useState, type ReactElement } from 'react';
import type { IconName } from '../../components/Icon';
import ListRow from '../../components/ListRow';
import SelectSheet, { type SelectOption } from '../../components/SelectSheet';

interface SettingRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | undefined;
  onSelect(value: Value): void;
}

export default function SettingRow<Value extends string>({
  icon,
  ...sheetProps
}: SettingRowProps<Value>): ReactElement {
  const { title, options, value } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      <SelectSheet
        {...sheetProps}
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
