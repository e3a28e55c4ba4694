import ListCard from './ListCard';
import ListRow from './ListRow';
import RadioRow from './RadioRow';
import Sheet from './Sheet';

/**
 * A sheet of `options`, each `{ value, label, description, icon, tone, left, destructive, onPress }`.
 * With `value` (null included) it is a radio group; without it, a menu. A press dismisses the
 * sheet, then calls the option's `onPress` and `onSelect(option.value)`.
 */
const OptionSheet = ({ options, value, onSelect, onDismiss, children, ...sheetProps }) => {
  const isRadioGroup = value !== undefined;
  const Row = isRadioGroup ? RadioRow : ListRow;

  const handleOptionPress = (option) => {
    onDismiss();
    option.onPress?.();
    onSelect?.(option.value);
  };

  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      {options.length > 0 && (
        <ListCard role={isRadioGroup ? 'radiogroup' : undefined}>
          {options.map((option) => (
            <Row
              key={option.value ?? option.label}
              title={option.label}
              subtitle={option.description}
              label={option.label}
              accessibilityHint={option.description}
              icon={option.icon}
              left={option.left}
              tone={option.destructive ? 'error' : option.tone}
              titleColor={option.destructive ? 'error' : 'text'}
              showChevron={false}
              onPress={() => handleOptionPress(option)}
              {...(isRadioGroup && { selected: option.value === value })}
            />
          ))}
        </ListCard>
      )}
      {children}
    </Sheet>
  );
};

export default OptionSheet;
