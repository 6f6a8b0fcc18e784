import { createContext, useContext } from 'react'

/** False while another screen, or the PIN prompt, covers this one. */
export const ScreenShownProvider = createContext(true)

export const useScreenShown = () => useContext(ScreenShownProvider)

/** What to call on a touch or a keystroke. Only admin screens listen. */
export const ActivityProvider = createContext(() => {})

export const useNoteActivity = () => useContext(ActivityProvider)
