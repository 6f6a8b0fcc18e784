import { View, type ViewProps } from 'react-native'

interface ActivityViewProps extends ViewProps {
  onActivity: () => void
}

/** Reports each touch inside it, without taking the touch. */
export function ActivityView({ onActivity, ...props }: ActivityViewProps) {
  function report() {
    onActivity()
    return false
  }
  return <View onStartShouldSetResponderCapture={report} {...props} />
}
