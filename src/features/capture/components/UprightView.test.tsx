import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { UprightView } from './UprightView';

test('lays out its content in landscape when a portrait screen lies on its side', () => {
  const { width, height } = Dimensions.get('window');
  const renderContent = jest.fn();

  render(<UprightView rotation={90}>{renderContent}</UprightView>);

  expect(screen.getByTestId('upright-view')).toHaveStyle({
    width: height,
    height: width,
    transform: [{ rotate: '90deg' }],
  });
  expect(renderContent).toHaveBeenCalledWith(true);
});
