// Runs in the page.
import Yoga, {
  Align,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  MeasureMode,
  Overflow,
  PositionType,
  Wrap,
} from 'yoga-layout';

const config = Yoga.Config.create();
// React Native's default, which keeps Yoga's deviations from CSS.
config.setErrata(Errata.All);
config.setPointScaleFactor(0);

const convertToPascalCase = keyword =>
  keyword.replace(/(?:^|-)(\w)/g, (_match, letter) => letter.toUpperCase());

function applyStyle(node, element) {
  const styleMap = element.computedStyleMap();
  const getText = property => String(styleMap.get(property));
  const getEnumKey = property => convertToPascalCase(getText(property));
  const getLength = property => {
    const {unit, value} = styleMap.get(property);
    return {px: value, percent: `${value}%`}[unit];
  };

  // react-native-web expands `flex: n` to `n 1 0%`.
  if (getText('flex-basis') === '0%') {
    node.setFlex(Number(getText('flex-grow')));
  } else {
    node.setFlexGrow(Number(getText('flex-grow')));
    node.setFlexShrink(Number(getText('flex-shrink')));
    node.setFlexBasis(getLength('flex-basis') ?? 'auto');
  }
  node.setFlexDirection(FlexDirection[getEnumKey('flex-direction')]);
  node.setFlexWrap(Wrap[getEnumKey('flex-wrap')] ?? Wrap.NoWrap);
  node.setJustifyContent(
    Justify[getEnumKey('justify-content')] ?? Justify.FlexStart,
  );
  node.setAlignItems(Align[getEnumKey('align-items')] ?? Align.Stretch);
  node.setAlignContent(Align[getEnumKey('align-content')] ?? Align.FlexStart);
  node.setAlignSelf(Align[getEnumKey('align-self')]);
  node.setGap(Gutter.Row, getLength('row-gap'));
  node.setGap(Gutter.Column, getLength('column-gap'));
  node.setWidth(getLength('width') ?? 'auto');
  node.setHeight(getLength('height') ?? 'auto');
  // react-native-web gives every view a minimum of 0, where React Native has none.
  node.setMinWidth(getLength('min-width') || undefined);
  node.setMinHeight(getLength('min-height') || undefined);
  node.setMaxWidth(getLength('max-width'));
  node.setMaxHeight(getLength('max-height'));

  const [ratioWidth, ratioHeight] = getText('aspect-ratio').split('/');
  node.setAspectRatio(ratioWidth / ratioHeight || undefined);

  if (/auto|scroll/.test(getText('overflow'))) {
    node.setOverflow(Overflow.Scroll);
  }
  const isAbsolute = getText('position') === 'absolute';
  if (isAbsolute) {
    node.setPositionType(PositionType.Absolute);
  }
  for (const side of ['top', 'right', 'bottom', 'left']) {
    const edge = Edge[convertToPascalCase(side)];
    node.setMargin(edge, getLength(`margin-${side}`));
    node.setPadding(edge, getLength(`padding-${side}`));
    if (getText(`border-${side}-style`) !== 'none') {
      node.setBorder(edge, getLength(`border-${side}-width`));
    }
    node.setPosition(edge, isAbsolute ? getLength(side) : undefined);
  }
}

/** Measures a copy of a text or an input, without its padding and border. */
function measureContent(element, maxWidth) {
  const copy = element.cloneNode(true);
  Object.assign(copy.style, {
    position: 'fixed',
    width: 'max-content',
    minWidth: 0,
    maxWidth: Number.isFinite(maxWidth) ? `${maxWidth + 0.05}px` : 'none',
    height: 'auto',
    minHeight: 0,
    padding: 0,
    borderWidth: 0,
  });
  document.body.append(copy);
  const {width, height} = copy.getBoundingClientRect();
  copy.remove();
  return {width: Math.min(width, maxWidth), height};
}

export function createNode(element, childNodes) {
  const node = Yoga.Node.create(config);
  applyStyle(node, element);
  childNodes.forEach((childNode, index) => node.insertChild(childNode, index));
  if (getComputedStyle(element).display !== 'flex') {
    node.setMeasureFunc((width, widthMode) =>
      measureContent(
        element,
        widthMode === MeasureMode.Undefined ? Infinity : width,
      ),
    );
  }
  return node;
}
