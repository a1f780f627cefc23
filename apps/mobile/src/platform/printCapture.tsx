import { unescapeMarkup } from '@river-length/core';
import { type ReactElement, useMemo, useRef } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SvgAst, type XmlAST, parse } from 'react-native-svg';
import { captureRef } from 'react-native-view-shot';
import type { PngCaptureProps } from './print.types';

/** react-native-svg's parser would show "&amp;" as it stands. */
function withPlainText(node: XmlAST): XmlAST {
  const children = node.children.map((child) =>
    typeof child === 'string' ? unescapeMarkup(child) : withPlainText(child),
  );
  return { ...node, children };
}

/** Draws a picture out of sight, and hands it over as a PNG. */
export function PngCapture({ picture, pixelsPerPoint, onCapture, onError }: PngCaptureProps): ReactElement {
  const view = useRef<View>(null);
  const started = useRef(false);
  const ast = useMemo(() => parse(picture.svg, withPlainText), [picture]);
  const scale = pixelsPerPoint / PixelRatio.get();
  const size = { width: picture.width * scale, height: picture.height * scale };
  const capture = (): void => {
    if (started.current) return;
    started.current = true;
    // Layout is reported before the native views are mounted.
    requestAnimationFrame(() => {
      // iOS's default way of capturing leaves out what is off the screen.
      captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true }).then(
        (path) => onCapture({ uri: path.startsWith('file:') ? path : `file://${path}` }),
        onError,
      );
    });
  };
  return (
    <View style={styles.offScreen} aria-hidden>
      <View ref={view} testID="png-capture" collapsable={false} style={size} onLayout={capture}>
        <SvgAst ast={ast} override={size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ offScreen: { position: 'absolute', left: -5000, top: 0 } });
