import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { Button, ScrollView, StyleSheet, Switch, Text, View } from 'react-native';

import { DEV_STATES, type DevState } from './devStates';

interface DevStatePickerProps {
  onLayout: () => void;
  onSubmit: (states: DevState[]) => void;
}

/** Uses React Native's own controls, because it is shown before the app's providers mount. */
export function DevStatePicker({ onLayout, onSubmit }: DevStatePickerProps): ReactElement {
  const [selectedStates, setSelectedStates] = useState<DevState[]>([]);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content} onLayout={onLayout}>
      {DEV_STATES.map((state) => (
        <View key={state} style={styles.row}>
          <Text style={styles.label}>{state}</Text>
          <Switch
            aria-label={state}
            value={selectedStates.includes(state)}
            onValueChange={() => setSelectedStates(xor(selectedStates, [state]))}
          />
        </View>
      ))}
      <Button title="Start the app" onPress={() => onSubmit(selectedStates)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: 'white' },
  content: { gap: 12, paddingHorizontal: 24, paddingVertical: 72 },
  row: { alignItems: 'center', flexDirection: 'row', justifyContent: 'space-between' },
  label: { color: 'black', fontSize: 17 },
});
