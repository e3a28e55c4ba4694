import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useLayerStore = create(() => ({ layerIds: [] }));

const updateLayerIds = (update) =>
  useLayerStore.setState(({ layerIds }) => ({ layerIds: update(layerIds) }));

/**
 * Fills the window, and is hidden from screen readers while a layer that mounted later exists.
 * React Native's own modal prop applies only on iOS, and only to sibling views.
 */
const AccessibilityLayer = ({ children }) => {
  const layerId = useId();
  const isCovered = useLayerStore(({ layerIds }) => layerIds.slice(0, -1).includes(layerId));

  useEffect(() => {
    updateLayerIds((layerIds) => [...layerIds, layerId]);
    return () => updateLayerIds((layerIds) => layerIds.filter((id) => id !== layerId));
  }, [layerId]);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
});

export default AccessibilityLayer;
