import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {
  chooseOption,
  layOutView,
  PHONE_FIELD,
  pressControl,
  renderTool,
} from '../../../../test/renderApp';
import { createSearchIndex, searchTools } from '../../../core/toolSearch';
import { TEACHING_TOOLS } from '../tools';
import { LabelLayer } from './LabelLayer';

async function openTopic(topicId) {
  await renderTool('patient-education', { params: { topicId } });
  layOutView('teaching-viewer', PHONE_FIELD);
}

async function openGallery(options = {}) {
  await renderTool('patient-education', options);
  jest.useFakeTimers();
  layOutView('teaching-gallery', PHONE_FIELD);
  layOutView('topic-list', PHONE_FIELD);
  fireEvent(screen.getByTestId('topic-list'), 'contentSizeChange', 390, 4000);
  // The list renders its rows in timed batches.
  act(() => jest.advanceTimersByTime(100));
}

function firePan(testId, events) {
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function drawStroke() {
  firePan('marker-pan', [
    { x: 20, y: 80 },
    { x: 20, y: 80 },
    { x: 90, y: 120 },
    { x: 90, y: 120 },
  ]);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['myopia', 'myopia'],
  ['YAG', 'capsule-clouding'],
  ['lazy eye', 'amblyopia'],
])('finds a topic by the search term %s', (query, topicId) => {
  const [match] = searchTools(createSearchIndex(TEACHING_TOOLS), query);

  expect(match.params).toEqual({ topicId });
});

describe('gallery', () => {
  it("starts with the user's subspecialty", async () => {
    await openGallery({ subspecialty: 'retina' });

    expect(screen.getByRole('heading', { name: 'Retina' })).toBeTruthy();
  });

  it('filters by subspecialty', async () => {
    await openGallery();

    await chooseOption('Glaucoma');

    expect(screen.getByRole('heading', { name: 'Glaucoma' })).toBeTruthy();
    expect(screen.queryByRole('heading', { name: 'General' })).toBeNull();
  });

  it('opens the topic of a card', async () => {
    await openGallery();

    await pressControl('Short sight');
    layOutView('teaching-viewer', PHONE_FIELD);

    expect(
      screen.getByRole('img', { name: /^Short sight, Healthy/ }),
    ).toBeTruthy();
  });

  it('shows for an unknown topicId', async () => {
    await openGallery({ params: { topicId: 'unknown' } });

    expect(screen.queryByTestId('teaching-viewer')).toBeNull();
  });
});

describe('viewer', () => {
  it('switches from healthy to affected', async () => {
    await openTopic('myopia');

    await chooseOption('Short sight');

    expect(
      screen.getByRole('img', { name: /Focus in front of the retina/ }),
    ).toBeTruthy();
  });

  it('shows the severity slider only with what the patient sees', async () => {
    await openTopic('field-loss');
    expect(screen.queryByRole('slider')).toBeNull();

    await chooseOption('What you see');

    expect(screen.getByRole('slider', { name: 'Severity' })).toBeTruthy();
  });

  it('keeps labels off across topics', async () => {
    await openTopic('myopia');
    expect(screen.UNSAFE_queryByType(LabelLayer)).not.toBeNull();

    await pressControl('Labels');
    await pressControl('Next topic');

    expect(screen.UNSAFE_queryByType(LabelLayer)).toBeNull();
  });

  it.each([
    [-120, 'Long sight'],
    [120, 'Parts of the eye'],
    [-30, 'Short sight'],
  ])(
    'shows the expected topic after a swipe of %d dp',
    async (translationX, expectedTitle) => {
      await openTopic('myopia');

      firePan('topic-swipe', [
        { translationX: 0 },
        { translationX },
        { translationX },
      ]);

      expect(screen.getByRole('heading', { name: expectedTitle })).toBeTruthy();
    },
  );

  it('has no topic before the first', async () => {
    await openTopic('eye-parts');

    expect(
      screen.getByRole('button', { name: 'Previous topic' }),
    ).toBeDisabled();
  });

  it('clears a drawing', async () => {
    await openTopic('myopia');
    await pressControl('Draw');
    drawStroke();
    expect(screen.getByTestId('marker-strokes')).toBeTruthy();

    await pressControl('Clear');

    expect(screen.queryByTestId('marker-strokes')).toBeNull();
  });

  it('keeps a drawing with the view that it was made on', async () => {
    await openTopic('myopia');
    await pressControl('Draw');
    drawStroke();

    await chooseOption('Glasses');
    expect(screen.queryByTestId('marker-strokes')).toBeNull();
    await chooseOption('Healthy');

    expect(screen.getByTestId('marker-strokes')).toBeTruthy();
  });

  it("closes to the gallery on Android's back button", async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openGallery();
    await pressControl('Short sight');
    const [, handleBack] = addListener.mock.calls.at(-1);

    act(() => {
      handleBack(undefined);
    });

    expect(screen.getByTestId('teaching-gallery')).toBeTruthy();
    expect(screen.queryByTestId('teaching-viewer')).toBeNull();
  });
});
