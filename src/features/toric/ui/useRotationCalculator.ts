import type { ButtonProps } from '../../../components/ui/Button';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import type { ToricMeasurement } from '../../../types/records';

/** The button that opens the rotation calculator with the measured lens axis. */
export function useRotationCalculator(
  measurement: ToricMeasurement | null,
): ButtonProps {
  const navigation = useRootNavigation();
  return {
    label: 'Open rotation calculator',
    variant: 'text',
    icon: 'calculator-outline',
    isDisabled: !measurement,
    onPress: () =>
      measurement &&
      navigation.push('Tool', {
        toolId: 'toric-rotation',
        params: {
          eye: measurement.eye,
          iolAxisDeg: String(measurement.measuredAxisDeg),
        },
      }),
  };
}
