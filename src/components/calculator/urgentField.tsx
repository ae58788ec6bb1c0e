import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Banner } from '../ui/Banner';
import type { Field } from './field';

/** Shows an alert under `field` as soon as it holds an urgent answer, while the rest of the form may be incomplete. */
export function addUrgentBanner<Value>(
  field: Field<Value>,
  getAlert: (value: Value) => string | undefined,
): Field<Value> {
  return {
    ...field,
    renderInput(props) {
      const state = field.parse(props.text);
      const alert = state.status === 'valid' && getAlert(state.value);
      return (
        <View style={styles.field}>
          {field.renderInput(props)}
          {alert && <Banner kind="error" title={alert} />}
        </View>
      );
    },
  };
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
