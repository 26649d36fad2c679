// The native side of react-native-maps. A MapView holds what Google's map shows: its `drawn` children, `region` and `scheme`.
import { Children, Component, createElement } from 'react';
import { IS_ANDROID } from './platform';

class MapView extends Component {
  drawn = new Map();
  region = this.props.initialRegion;
  scheme = this.props.userInterfaceStyle;
  mountedKeys = [];
  // The library's own list of its children, by which it finds the one to remove. On Android an insert overwrites.
  features = [];

  animateToRegion(region) {
    this.region = region;
  }

  drag(region) {
    this.props.onRegionChangeStart?.(this.region, { isGesture: true });
    this.region = region;
    this.props.onRegionChangeComplete?.(region, { isGesture: true });
  }

  componentDidMount() {
    this.componentDidUpdate();
  }

  componentDidUpdate() {
    const children = Children.toArray(this.props.children);
    const keys = children.map(({ key }) => key);
    for (const [index, key] of [...this.mountedKeys.entries()].reverse()) {
      if (!keys.includes(key)) this.drawn.delete(this.features.splice(index, 1)[0]);
    }
    children.forEach((child, index) => {
      const isNew = !this.mountedKeys.includes(child.key);
      if (isNew) this.features.splice(index, IS_ANDROID ? 1 : 0, child.key);
      if (isNew || this.drawn.has(child.key)) this.drawn.set(child.key, child);
    });
    this.mountedKeys = keys;
    if (!IS_ANDROID) this.scheme = this.props.userInterfaceStyle;
  }

  render() {
    return createElement('MapView', this.props);
  }
}

export const reactNativeMaps = {
  __esModule: true,
  default: MapView,
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
};
