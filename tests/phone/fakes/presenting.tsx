// What lies over the app: the system's sheets, React Native's Modal, and alerts.
import { useEffect, useState, useSyncExternalStore } from 'react';

import { createEmitter } from '@/src/utils/emitter';
import { isIos, phone } from './phone';

const presented = phone.state(() => ({ sheets: 0, alerts: [] }));
const alertsChanged = createEmitter();

/** A picker, share sheet or sign-in sheet. Its promise settles while it is still closing. */
export const presentSheet = () => void (presented.sheets += 1);

/** An iOS Modal presents once, and stays invisible if anything else is up at that moment. */
export function Modal({ children }) {
  const [isVisible] = useState(() => !isIos || presented.sheets === 0);
  useEffect(() => {
    presentSheet();
    return () => void (presented.sheets -= 1);
  }, []);
  return isVisible && children;
}

function setAlerts(alerts) {
  presented.alerts = alerts;
  alertsChanged.emit();
}

export const Alert = {
  alert: (title, message, buttons) => setAlerts([...presented.alerts, { title, message, buttons }]),
};

/** An alert has a window of its own, above all else. */
export function AlertWindow() {
  const { Pressable, Text } = jest.requireActual('react-native');
  const alert = useSyncExternalStore(alertsChanged.subscribe, () => presented.alerts.at(-1));
  if (!alert) return null;
  const press = ({ onPress }) => {
    setAlerts(presented.alerts.slice(0, -1));
    onPress();
  };
  return (
    <>
      <Text>{alert.title}</Text>
      <Text>{alert.message}</Text>
      {alert.buttons.map((button) => (
        <Pressable key={button.text} role="button" onPress={() => press(button)}>
          <Text>{button.text}</Text>
        </Pressable>
      ))}
    </>
  );
}
