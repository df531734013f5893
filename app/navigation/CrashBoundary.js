import { Component } from "react";

import Screen, { ScrollBody } from "#/components/ui/Screen";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { reportCrash } from "#/device/crashReports";
import { COMMON } from "#/text/common";

/** Shows a page with a way back in place of a screen that crashed or could not be loaded. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;

    const retry = {
      label: COMMON.retry,
      icon: "refresh",
      onPress: () => this.setState({ hasCrashed: false }),
    };
    return (
      <Screen>
        <TopBar />
        <ScrollBody>
          <StateMessage icon="construct-outline" tone="warning" {...COMMON.crash} action={retry} />
        </ScrollBody>
      </Screen>
    );
  }
}
