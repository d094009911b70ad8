// On phones, react-native-screens detaches hidden tabs.
export { DeferWhenHidden as TabPanel } from '@/navigation/DeferWhenHidden';
