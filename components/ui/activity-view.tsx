import {
  View,
  type GestureResponderEvent,
  type NativeTouchEvent,
  type ViewProps,
} from 'react-native'

interface ActivityViewProps extends ViewProps {
  onActivity: (touch: NativeTouchEvent) => void
}

/** Reports each touch inside it, without taking the touch. */
export function ActivityView({ onActivity, ...props }: ActivityViewProps) {
  function report({ nativeEvent }: GestureResponderEvent) {
    onActivity(nativeEvent)
    return false
  }
  return <View onStartShouldSetResponderCapture={report} {...props} />
}
