import { screen } from '@testing-library/react-native';

/** The navigation prop of the first route, for opening a screen without searching for its button. */
export function getRootNavigation() {
  return screen.UNSAFE_root.findAll(
    node => node.props.route?.name === 'Tabs' && node.props.navigation,
  )[0].props.navigation;
}
