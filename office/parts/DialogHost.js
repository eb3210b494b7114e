/** A dialog shown here outlives the row that opened it, which a live change may take away. */
import { create } from 'zustand';

/** @import { ReactNode } from 'react' */

const useDialog = create(() => /** @type {{ dialog: ReactNode }} */ ({ dialog: null }));

/** @param {ReactNode} dialog */
export const showDialog = (dialog) => useDialog.setState({ dialog });

export const closeDialog = () => showDialog(null);

export const useHasDialog = () => useDialog(({ dialog }) => dialog !== null);

export const DialogHost = () => useDialog().dialog;
