import { createContext, type ComponentType } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { create } from 'zustand';

/** Inside a sheet, provides the input that moves the sheet above the keyboard. */
export const TextInputContext = createContext<ComponentType<TextInputProps>>(TextInput);

export const useOpenSheetCount = create<number>(() => 0);
