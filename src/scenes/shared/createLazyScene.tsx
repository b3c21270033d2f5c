import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import {useErrorBoundary} from 'react-error-boundary';

/**
 * A scene whose modules are evaluated when it first opens rather than at launch.
 * `React.lazy` would hold its fallback for 300 ms, however fast the import is.
 */
export function createLazyScene<Props extends object>(
  importScene: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let importedScene: ComponentType<Props> | null = null;
  return function LazyScene(props: Props): ReactElement | null {
    const [Scene, setScene] = useState(() => importedScene);
    const {showBoundary} = useErrorBoundary();
    useEffect(() => {
      if (Scene === null) {
        importScene().then(scene => {
          importedScene = scene;
          setScene(() => scene);
        }, showBoundary);
      }
    }, [Scene, showBoundary]);
    return Scene && <Scene {...props} />;
  };
}
