import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useServices } from '../app/app-context';

/** For the first route of a stack: closes the routes above it when another project opens, since they name its files. */
export function useProjectSwitchReset(): void {
  const { workspaces } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      workspaces.store.subscribe(({ workspace }, previous) => {
        const hasSwitched = workspace?.project.id !== previous.workspace?.project.id;
        if (hasSwitched && navigation.getState()?.index) navigation.dispatch(StackActions.popToTop());
      }),
    [workspaces, navigation],
  );
}
