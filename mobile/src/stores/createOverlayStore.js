import { createStore } from "zustand";

/** Holds the state of what the app renders once, above every screen. */
export function createOverlayStore() {
  return createStore((set, get) => ({
    /** `{ message, tone }` */
    toast: null,
    toastHeight: 0,
    /** `{ title, message, confirmLabel, alternativeLabel, isDestructive, ownerId, resolve }` */
    confirmation: null,
    /** `{ byteCount, isComplete, cancel }` */
    download: null,
    isMenuOpen: false,
    /** While a text field has the focus, a keyboard-mode reader must not take it. */
    focusedFieldId: null,

    showToast: (message, tone = "primary") => set({ toast: { message, tone } }),
    hideToast: () => set({ toast: null }),
    setToastHeight: (toastHeight) => set({ toastHeight }),

    requestConfirmation(options) {
      get().answerConfirmation(false);
      return new Promise((resolve) => set({ confirmation: { ...options, resolve } }));
    },
    answerConfirmation(answer) {
      get().confirmation?.resolve(answer);
      set({ confirmation: null });
    },
    cancelConfirmation(ownerId) {
      if (get().confirmation?.ownerId === ownerId) get().answerConfirmation(false);
    },

    setDownload: (download) => set({ download }),

    openMenu: () => set({ isMenuOpen: true }),
    closeModals() {
      get().answerConfirmation(false);
      set({ isMenuOpen: false });
    },

    focusField: (focusedFieldId) => set({ focusedFieldId }),
    blurField(fieldId) {
      if (get().focusedFieldId === fieldId) set({ focusedFieldId: null });
    },
  }));
}
