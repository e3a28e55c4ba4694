import { CM_PER_INCH, getHeightParts, getWeightParts, KG_PER_POUND } from '../utils/units';

// field names the value in a growth entry and the curve in the growth curves.
// axisUnits gives the size of one chart unit in kilograms or centimetres.
export const GROWTH_INDICATORS = {
  weight: {
    label: 'Weight',
    field: 'weight_kg',
    percentileField: 'weight_percentile',
    getParts: getWeightParts,
    axisUnits: { metric: 1, imperial: KG_PER_POUND },
  },
  height: {
    label: 'Height',
    field: 'height_cm',
    percentileField: 'height_percentile',
    getParts: getHeightParts,
    axisUnits: { metric: 1, imperial: CM_PER_INCH },
  },
};
