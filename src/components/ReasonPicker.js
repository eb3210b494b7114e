import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';
import { SKIP_REASONS } from '../utils/rules/forms.js';
import { Labelled, useBoxStyle } from './Field.js';
import { Icon } from './Icon.js';
import { useTextStyle } from './Text.js';
import { TOUCH_SIZE } from './theme.js';

// The library's TouchableOpacity drops `role` on a phone.
const BUTTON = /** @type {const} */ ({ accessibilityRole: 'button' });
const TALLER_THAN_ANY_LIST = 2000;

const ArrowDown = () => <Icon name="down" />;
const ArrowUp = () => <Icon name="up" />;
const Tick = () => <Icon name="check" />;

/**
 * The list opens whole within the page, so there is no second scroll area to hit in gloves.
 * @param {import('./Field.js').FieldProps & { decides: string }} props
 *   `decides` names the field whose rule depends on the reason, and is checked again with it.
 */
export function ReasonPicker({ label, name, control, decides }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name, control, rules: { deps: decides } });
  const [open, setOpen] = useState(false);
  const box = useBoxStyle(fieldState.invalid);
  const textStyle = useTextStyle('body', 'plain');
  return (
    <Labelled label={label} name={name} control={control}>
      <DropDownPicker
        // Its rows ignore a new style, and would stay dark on a ground that has turned dark.
        key={textStyle.color}
        items={SKIP_REASONS.map((value) => ({ value, label: t(`skipReason.${value}`) }))}
        open={open}
        setOpen={setOpen}
        onOpen={Keyboard.dismiss}
        value={field.value || null}
        setValue={(update) => field.onChange(update(field.value))}
        placeholder={t('skip.choose')}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={TALLER_THAN_ANY_LIST}
        props={{ ...BUTTON, 'aria-expanded': open }}
        itemProps={BUTTON}
        style={box}
        textStyle={textStyle}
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
