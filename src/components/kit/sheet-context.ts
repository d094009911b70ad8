import { createContext, type ComponentType } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { create } from 'zustand';

/** Inside a sheet, provides the input that moves the sheet above the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

export const useOpenSheetCount = create<number>(() => 0);

/** Tells the screen that owns a sheet whether the sheet has unsaved input. */
export const DirtyReporterContext = createContext<((isDirty: boolean) => void) | null>(null);
