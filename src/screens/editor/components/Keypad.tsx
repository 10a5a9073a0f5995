import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  focusField,
  focusNext,
  pressKey,
  type Editing,
} from '../../../core/editor/editing';
import { BACKSPACE } from '../../../core/editor/keypad';
import { AppText } from '../../../ui/components/AppText';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Touchable } from '../../../ui/components/Touchable';
import { guardLastTap } from '../../../ui/doubleTapGuard';
import { useTheme, useViewport } from '../../../ui/theme';
import { SHORT_SCREEN_HEIGHT, space, TOUCH_TARGET } from '../../../ui/tokens';
import { useEditor } from '../hooks/editorContext';

interface Key {
  name: string;
  text?: string;
  icon?: IconName;
  command?: boolean;
  tall?: boolean;
  press(editing: Editing): Editing;
}

const typing = (text: string, name: string = text): Key => ({
  name,
  text,
  press: editing => pressKey(editing, text),
});

// In reading order, which is the order that a screen reader follows.
const ROWS: (Key | null)[][] = [
  [
    typing('1'),
    typing('2'),
    typing('3'),
    {
      ...typing(BACKSPACE, 'Backspace'),
      icon: 'backspace-outline',
      command: true,
    },
  ],
  [
    typing('4'),
    typing('5'),
    typing('6'),
    { ...typing('+', 'Plus'), command: true },
  ],
  [
    typing('7'),
    typing('8'),
    typing('9'),
    { name: 'Next', text: 'Next', command: true, tall: true, press: focusNext },
  ],
  [
    typing('.', 'Decimal point'),
    typing('0'),
    {
      name: 'Hide keypad',
      icon: 'keyboard-close',
      command: true,
      press: editing => focusField(editing, null),
    },
    null,
  ],
];

export const Keypad = memo(function Keypad(): ReactNode {
  const editor = useEditor();
  const { fill } = useTheme();
  const { height, contentWidth } = useViewport();
  const gap = height < SHORT_SCREEN_HEIGHT ? 4 : space.xs;
  const rowStep = TOUCH_TARGET + gap;
  const columnStep = (contentWidth + space.field + gap) / 4;

  function handlePress(key: Key): void {
    editor.setState(key.press);
    // Hiding the keypad moves Save under the finger.
    if (editor.getState().active === null) guardLastTap();
  }
  return (
    <View
      role="group"
      aria-label="Keypad"
      style={{ height: rowStep * ROWS.length - gap }}
    >
      {ROWS.flatMap((keys, row) =>
        keys.map(
          (key, column) =>
            key && (
              <Touchable
                key={key.name}
                aria-label={key.name}
                onPress={() => handlePress(key)}
                style={[
                  styles.key,
                  key.command ? fill.heroWell : fill.heroKey,
                  {
                    top: row * rowStep,
                    left: column * columnStep,
                    width: columnStep - gap,
                    height: rowStep * (key.tall ? 2 : 1) - gap,
                  },
                ]}
              >
                {key.icon ? (
                  <Icon name={key.icon} color="heroGold" size={22} />
                ) : (
                  <AppText
                    variant={key.tall ? 'strong' : 'key'}
                    color={key.command ? 'heroGold' : 'heroText'}
                    selectable={false}
                    fitWidth={columnStep - space.md}
                  >
                    {key.text}
                  </AppText>
                )}
              </Touchable>
            ),
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  key: { position: 'absolute', alignItems: 'center', borderRadius: 12 },
});
