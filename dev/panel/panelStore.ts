import { createStore } from 'zustand/vanilla';

/** Whether the control panel covers a narrow window. A wide window always shows it. */
export const panelStore = createStore(() => ({ isOpen: false }));
