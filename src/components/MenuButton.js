import { useDisclosure } from '../hooks/useDisclosure';
import OptionSheet from './OptionSheet';
import RoundIconButton from './RoundIconButton';

/** A "more" button that opens an `OptionSheet`. Renders nothing when `options` is empty. */
const MenuButton = ({ title, subtitle, options, ...buttonProps }) => {
  const menu = useDisclosure();

  if (options.length === 0) {
    return null;
  }

  return (
    <>
      <RoundIconButton icon="dots-horizontal" onPress={menu.open} {...buttonProps} />
      <OptionSheet
        visible={menu.visible}
        onDismiss={menu.close}
        title={title}
        subtitle={subtitle}
        options={options}
      />
    </>
  );
};

export default MenuButton;
