import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { SKIP_REASONS } from '../utils/rules/operations.js';
import { Labelled, useBoxStyle } from './Field.js';
import { Icon } from './Icon.js';
import { useTextStyle } from './Text.js';
import { TOUCH_SIZE } from './theme.js';

const ITEMS = SKIP_REASONS.map((reason) => ({ label: reason, value: reason }));
// The library's TouchableOpacity drops `role` on a phone.
const BUTTON = /** @type {const} */ ({ accessibilityRole: 'button' });
const TALLER_THAN_ANY_LIST = 2000;

const ArrowDown = () => <Icon name="down" />;
const ArrowUp = () => <Icon name="up" />;
const Tick = () => <Icon name="check" />;

/** The list opens whole within the page, so there is no second scroll area to hit in gloves. @param {import('./Field.js').FieldProps} props */
export function ReasonPicker({ label, name, control }) {
  const { field, fieldState } = useController({ name, control });
  const [open, setOpen] = useState(false);
  const box = useBoxStyle(fieldState.invalid);
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <DropDownPicker
        items={ITEMS}
        open={open}
        setOpen={setOpen}
        onOpen={Keyboard.dismiss}
        value={field.value ?? null}
        setValue={(update) => field.onChange(update(field.value))}
        placeholder="Choose a reason"
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={TALLER_THAN_ANY_LIST}
        props={{
          ...BUTTON,

          'aria-expanded': open,
        }}
        itemProps={BUTTON}
        style={box}
        textStyle={useTextStyle('body', 'plain')}
        dropDownContainerStyle={[box, styles.list]}
        listItemContainerStyle={styles.item}
        ArrowDownIconComponent={ArrowDown}
        ArrowUpIconComponent={ArrowUp}
        TickIconComponent={Tick}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({
  list: {
    position: 'relative',
    top: 0,
    borderTopWidth: 0,
    paddingHorizontal: 4,
    paddingVertical: 0,
  },
  item: { height: 'auto', minHeight: TOUCH_SIZE, paddingVertical: 4 },
});
