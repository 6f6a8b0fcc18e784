import { useNavigation, usePreventRemove } from '@react-navigation/native'

const GOING_BACK = ['GO_BACK', 'POP']

/** Ignores Back and the swipe while the screen is in the middle of something. */
export function useStayWhile(isBusy: boolean) {
  const navigation = useNavigation()
  usePreventRemove(isBusy, ({ data: { action } }) => {
    if (!GOING_BACK.includes(action.type)) navigation.dispatch(action)
  })
}
