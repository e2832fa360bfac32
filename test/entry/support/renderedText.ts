import {screen} from '@testing-library/react-native/pure';

const readText = element =>
  typeof element === 'string'
    ? element
    : element.children.map(readText).join('');

/** The text of every label and input that is not hidden. */
export const getVisibleText = () =>
  [
    ...screen.queryAllByText(/./).map(readText),
    ...screen.queryAllByDisplayValue(/./).map(input => input.props.value),
  ].join(' | ');

/** React Native rejects these strings; the test renderer and browsers accept them. */
export const findStringsOutsideText = (node = screen.toJSON()) =>
  node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(child =>
        typeof child === 'string' ? child : findStringsOutsideText(child),
      );
