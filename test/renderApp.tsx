import type {InitialState} from '@react-navigation/native';

import {App} from '@/App';
import type {RootStackParamList} from '@/navigation/routes';

import {type RenderOptions, launchApp} from './launchApp';

type Route = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

interface RenderAppOptions extends RenderOptions {
  /** The screen, or the stack of screens, to open over the map. */
  route?: Route | Route[];
}

/** Renders the whole app on fake services and the fake server. */
export async function renderApp({
  route = [],
  ...options
}: RenderAppOptions = {}) {
  const routes = [route].flat();
  const initialState: InitialState = {
    routes: routes[0]?.name === 'Map' ? routes : [{name: 'Map'}, ...routes],
  };
  const app = await launchApp(options, dependencies => (
    <App dependencies={dependencies} initialState={initialState} />
  ));

  /** Launches again with the same storage and server; a restart opens the map. */
  async function restartApp(
    nextOptions: Pick<RenderAppOptions, 'route'> = {},
  ): Promise<typeof app> {
    app.unmount();
    return renderApp({...nextOptions, environment: app.environment});
  }

  return {...app, restartApp};
}
