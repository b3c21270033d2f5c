// Runs in the page.
import {createNode} from './createNode';

/** The engines share spare space slightly differently among items that have a minimum size. */
const RELATIVE_TOLERANCE = 0.2;
const ROUNDING_TOLERANCE_PX = 2;

function listChildViews(element) {
  return [...element.children].flatMap(child => {
    const {display} = getComputedStyle(child);
    if (display === 'contents') {
      return listChildViews(child);
    }
    return display === 'none' ? [] : [child];
  });
}

function buildTree(element) {
  const isView = getComputedStyle(element).display === 'flex';
  const children = isView ? listChildViews(element).map(buildTree) : [];
  const node = createNode(
    element,
    children.map(child => child.node),
  );
  return {element, node, children};
}

const formatSize = ({width, height}) =>
  `${Math.round(width)}×${Math.round(height)}`;

function listDifferences({element, node, children}) {
  const cssSize = element.getBoundingClientRect();
  const yogaSize = node.getComputedLayout();
  const differs = ['width', 'height'].some(
    dimension =>
      Math.abs(cssSize[dimension] - yogaSize[dimension]) >
      Math.max(ROUNDING_TOLERANCE_PX, RELATIVE_TOLERANCE * cssSize[dimension]),
  );
  const description = `"${element.textContent.slice(0, 40)}" is ${formatSize(cssSize)} in CSS and ${formatSize(yogaSize)} in Yoga`;
  return differs ? [description] : children.flatMap(listDifferences);
}

/** Describes the outermost views whose size differs between the two engines. */
window.listLayoutDifferences = () => {
  // Text and inputs shrink by default in CSS, and not in React Native.
  const nativeDefaults = new CSSStyleSheet();
  nativeDefaults.insertRule('* {flex-shrink: 0}');
  document.adoptedStyleSheets = [nativeDefaults];
  const tree = buildTree(document.getElementById('root'));
  document.adoptedStyleSheets = [];

  tree.node.calculateLayout(window.innerWidth, window.innerHeight);
  const differences = listDifferences(tree);
  tree.node.freeRecursive();
  return differences;
};
