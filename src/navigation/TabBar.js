import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';

/** The bottom tab bar. Each tab's options give its `title` and `iconName`; `attentionHint` adds a dot. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useThemedStyles(createStyles);

  const handleTabPress = (route) => {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const { title, iconName, attentionHint } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityHint={attentionHint}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={() => handleTabPress(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={iconName} size={23} color={color} />
              {Boolean(attentionHint) && <View style={styles.dot} />}
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', backgroundColor: colors.surface, ...shadows.raised },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
    indicator: {
      width: 52,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.round,
      backgroundColor: colors.surface,
    },
    dot: {
      position: 'absolute',
      top: 1,
      right: 9,
      width: 12,
      height: 12,
      borderWidth: 2,
      borderColor: colors.surface,
      borderRadius: RADIUS.round,
      backgroundColor: colors.accent,
    },
    selectedIndicator: { backgroundColor: colors.accentContainer },
  });

export default TabBar;
