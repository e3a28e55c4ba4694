import Icon from './Icon';
import ListCard from './ListCard';
import ListRow from './ListRow';
import Sheet from './Sheet';

const RadioMark = ({ isSelected }) => (
  <Icon
    name={isSelected ? 'check-circle' : 'circle-outline'}
    color={isSelected ? 'primary' : 'outlineStrong'}
  />
);

/**
 * A sheet of `options`, each `{ value, label, description, icon, tone, left, destructive, onPress }`.
 * With `value` (null included) it is a radio group; without it, a menu. A press dismisses the
 * sheet, then calls the option's `onPress` and `onSelect(option.value)`.
 */
const OptionSheet = ({ options, value, onSelect, onDismiss, children, ...sheetProps }) => {
  const isRadioGroup = value !== undefined;

  const handleOptionPress = (option) => {
    onDismiss();
    option.onPress?.();
    onSelect?.(option.value);
  };

  const getRadioProps = (option) => ({
    role: 'radio',
    'aria-checked': option.value === value,
    right: <RadioMark isSelected={option.value === value} />,
  });

  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      {options.length > 0 && (
        <ListCard role={isRadioGroup ? 'radiogroup' : undefined}>
          {options.map((option) => (
            <ListRow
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
              {...(isRadioGroup && getRadioProps(option))}
            />
          ))}
        </ListCard>
      )}
      {children}
    </Sheet>
  );
};

export default OptionSheet;
