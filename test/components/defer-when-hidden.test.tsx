import { render } from '@testing-library/react-native';
import { createContext, useLayoutEffect, useState } from 'react';
import { DeferWhenHidden } from '@/navigation/DeferWhenHidden';

const MockFocusContext = createContext(true);
jest.mock('@react-navigation/native', () => ({
  useIsFocused: () => jest.requireActual('react').useContext(MockFocusContext),
}));

test('a screen that is hidden right after it opens stays mounted', async () => {
  const handleUnmount = jest.fn();
  function Content({ onMount }) {
    useLayoutEffect(() => {
      onMount(true);
      return handleUnmount;
    }, [onMount]);
    return null;
  }
  function Screen() {
    const [isHidden, setIsHidden] = useState(false);
    return (
      <MockFocusContext value={!isHidden}>
        <DeferWhenHidden>
          <Content onMount={setIsHidden} />
        </DeferWhenHidden>
      </MockFocusContext>
    );
  }

  await render(<Screen />);
  expect(handleUnmount).not.toHaveBeenCalled();
});
