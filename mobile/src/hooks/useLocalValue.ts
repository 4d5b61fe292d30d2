import { useStore } from 'zustand';
import { localValuesStore, type LocalValue } from '@/stores/localValues';

export const useLocalValue = <Value>(value: LocalValue<Value>): Value => useStore(localValuesStore, value.select);
