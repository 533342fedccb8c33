import { useState } from 'react';
import { View } from 'react-native';
import IconButton from './IconButton.js';
import ListRow from './ListRow.js';
import ModalSheet from './ModalSheet.js';

/**
 * A three-dot button whose actions open in a sheet, within reach of a thumb.
 *
 * @param {object} props
 * @param {string} props.title - the sheet's title
 * @param {string} [props.label] - the button's name for screen readers
 * @param {Array<{label: string, icon: string, onPress: Function, description?: string, isDestructive?: boolean}|false>}
 *   props.actions - falsy entries are left out
 */
export default function ActionMenu({ title, label = 'More actions', color = 'onHeader', actions }) {
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action) {
    setIsOpen(false);
    action.onPress();
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={label} color={color} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <View>
            {actions.filter(Boolean).map((action) => (
              <ListRow
                key={action.label}
                aria-label={action.label}
                icon={action.icon}
                title={action.label}
                subtitle={action.description}
                color={action.isDestructive ? 'error' : undefined}
                trailing={null}
                onPress={() => runAction(action)}
              />
            ))}
          </View>
        </ModalSheet>
      )}
    </>
  );
}
