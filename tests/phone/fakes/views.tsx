// The preset's View and Image, which here also report their layout and loading.
import fs from 'node:fs';

import { pathOf } from './container';

const preset = (name) => jest.requireActual(`@react-native/jest-preset/jest/mocks/${name}`).default;

export class View extends preset('View') {
  componentDidMount() {
    if (!this.props.onLayout) return;
    const { StyleSheet, Dimensions } = jest.requireActual('react-native');
    const { width, height } = { ...Dimensions.get('window'), ...StyleSheet.flatten(this.props.style) };
    setImmediate(() =>
      this.props.onLayout?.({ persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } }),
    );
  }
}

export class Image extends preset('Image') {
  loaded = false;

  componentDidMount() {
    const { source, onLoad, onError } = this.props;
    if (!source?.uri) return;
    setImmediate(() => {
      this.loaded = fs.existsSync(pathOf(source.uri));
      (this.loaded ? onLoad : onError)?.();
    });
  }
}
