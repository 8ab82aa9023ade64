import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppActions, AppModel, AppState } from '../store/AppModel';

export const AppContext = createContext<AppModel | null>(null);

function useAppModel(): AppModel {
  const model = use(AppContext);
  if (!model) throw new Error('There is no AppContext above this component');
  return model;
}

export const useAppActions = (): AppActions => useAppModel().actions;

export const useAppState = <T>(select: (state: AppState) => T): T => useStore(useAppModel().store, select);
