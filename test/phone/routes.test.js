import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { localDate } from '#core/basics/dates.js';
import { STACK_ROUTES, TAB_ROUTES } from '../../app/routes';
import { generateJournal } from '../support/generateJournal.js';
import { openApp, openLink, press } from './support/openApp';

const PARAMS = { date: localDate(), factorId: 'coffee', foodId: 'tomato', category: 'dairy', part: 'sleep' };
const WEB_UNIT = /\d(px|r?em|v[hw])\b|calc\(/;

const pathOf = ({ path }) => path.replace(/:(\w+)/g, (_, name) => PARAMS[name]);
const isFront = (node) => node.props.screenId && node.props['aria-hidden'] === false;
const frontScreen = (name) =>
  screen.UNSAFE_root.findAll(isFront).find(({ props }) => props.screenId.startsWith(`${name}-`));

/** What a browser draws and a phone refuses: text outside a Text, and CSS units. */
function webOnlyPartsOf({ type, props, children }) {
  const styles = Object.values(StyleSheet.flatten(props.style) ?? {}).filter((value) => WEB_UNIT.test(value));
  const looseText = (text) => (type === 'Text' ? [] : [text]);
  return [...styles, ...(children ?? []).flatMap((child) => (child.type ? webOnlyPartsOf(child) : looseText(child)))];
}

async function expectDrawn(name) {
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  await screen.findAllByRole('heading');
  const failure = screen.queryByText('This screen could not be shown') && 'threw';
  const webOnly = [screen.toJSON()].flat().flatMap(webOnlyPartsOf);
  expect({ name, failure, webOnly }).toEqual({ name, failure: null, webOnly: [] });
}

test('every screen of a full journal opens from its link, and swipes back only from its edge', async () => {
  await openApp(generateJournal({ days: 10 }));
  for (const route of STACK_ROUTES.ready) {
    await openLink(pathOf(route));
    // Otherwise iOS 26 takes a drag on a slider for a swipe back.
    expect([route.name, frontScreen(route.name)?.props.fullScreenSwipeEnabled]).toEqual([route.name, false]);
    await expectDrawn(route.name);
    await press('button', route.kind === 'sheet' ? 'Close' : 'Back');
  }
  for (const route of TAB_ROUTES.slice(1)) {
    await openLink(pathOf(route));
    await screen.findByRole('heading', { name: route.name });
    await expectDrawn(route.name);
  }
});
