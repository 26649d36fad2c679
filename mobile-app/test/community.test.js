import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Linking, RefreshControl } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { press, record, renderApp, type } from './support/renderApp';

const POST = {
  id: '0b7c1d52-3f0a-4c55-9a53-6f1f0d6b7a11',
  author: { id: '7d0e6c1a-52f4-4b0c-8c3e-2a9b5d4f6e22', handle: 'ghat_runner', displayName: 'Ghat Runner' },
  kind: 'tripStory',
  text: 'Fog all the way up',
  status: 'visible',
  photoIds: [],
  story: { distanceKm: 132, movingSeconds: 11_100, route: '_p~iF~ps|U_ulLnnqC', places: [] },
  likeCount: 4,
  commentCount: 0,
  isLiked: false,
  createdAt: '2027-01-01T05:00:00.000Z',
};

const page = (...items) => ({ items, nextCursor: null });

test("a stranger's story opens though its place is of a category that this release does not know", async () => {
  const places = [{ id: 'p', name: 'Tamhini falls', category: 'waterfall', lat: 38.5, lng: -120.2 }];
  const post = { ...POST, story: { ...POST.story, places } };
  await renderApp({ path: `posts/${POST.id}`, replies: { [`GET /posts/${POST.id}`]: () => post } });
  expect(await screen.findAllByText(/Tamhini falls/)).not.toHaveLength(0);
});

test('pulling the feed down refreshes it, and a story card goes to other apps as a file', async () => {
  const feed = jest.fn(() => page(POST));
  await renderApp({ path: 'community', replies: { 'GET /feed': feed } });
  expect(await screen.findByText('132 km')).toBeOnTheScreen();

  feed.mockReturnValue(page({ ...POST, likeCount: 9 }));
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByLabelText('Like, 9')).toBeOnTheScreen();

  await press('Send to other apps');
  await press('Send this card');
  expect(captureRef).toHaveBeenCalledWith({ current: expect.anything() }, { format: 'png', result: 'tmpfile' });
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\.png$/),
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});

test('with no network the feed says so, and a post stays as a draft', async () => {
  await renderApp({ path: 'community' });
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await press('New post');
  await type('Your post', 'Kept for later');
  await press('Post');
  expect(await screen.findByText(/Try again when you have a connection/)).toBeOnTheScreen();
  await press('Back');
  await press('New post');
  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Kept for later');
});

test('a post is not sent ahead of the vehicle that it names', async () => {
  const [car, publish] = [record('vehicle'), jest.fn(() => POST)];
  await renderApp({ path: `compose?vehicleId=${car.id}`, records: [car], replies: { 'POST /posts': publish } });
  await type('Your post', 'Just brought it home');
  await press('Post');
  expect(await screen.findByText(/Try again when you have a connection/)).toBeOnTheScreen();
  expect(publish).not.toHaveBeenCalled();
});

test('a suspended owner reads the feed, is told why, and is offered no way to post', async () => {
  await renderApp({ path: 'community', user: { suspended: true }, replies: { 'GET /feed': () => page(POST) } });
  expect(await screen.findByText(POST.text)).toBeOnTheScreen();
  expect(screen.getByText(/Your account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('New post')).toBeNull();
});

test('activity opens an answer, whose link opens in the browser, though it also holds a kind from a later release', async () => {
  const { id: postId, author, createdAt } = POST;
  const comment = { id: 'c', postId, author, text: 'See https://parts.example/pads', status: 'visible', createdAt };
  const item = {
    id: 'a',
    kind: 'comment',
    actor: author,
    postId,
    commentId: 'c',
    details: {},
    isSeen: false,
    createdAt,
  };
  const markSeen = jest.fn(() => ({}));
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp({
    path: 'activity',
    replies: {
      'GET /activity': () => page(item, { ...item, id: 'b', kind: 'mention' }),
      'POST /activity/seen': markSeen,
      [`GET /posts/${postId}`]: () => POST,
      [`GET /posts/${postId}/comments`]: () => page(comment),
    },
  });
  expect(await screen.findByText('Update Pahiya to see this')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Ghat Runner (@ghat_runner) commented on your post'));
  fireEvent.press(await screen.findByText('https://parts.example/pads'));
  expect(openURL.mock.calls).toEqual([['https://parts.example/pads']]);
  expect(markSeen).toHaveBeenCalledTimes(1);
});
