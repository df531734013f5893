import { View } from "react-native";

import { COMMON } from "#/text/common";
import { useColors } from "#/theme/ThemeProvider";

import Panel from "./Panel";
import { HStack, VStack } from "./Stacks";

/** A grey stand-in for a line of text or a picture. */
export function Bone({ width = "100%", height = 14, style }) {
  return <View style={[{ width, height, borderRadius: 7, backgroundColor: useColors().line }, style]} />;
}

/** Announces its bones as something that is loading. */
export function Loading(props) {
  return <VStack role="progressbar" aria-label={COMMON.loading} {...props} />;
}

/** The skeleton of a list of cards. */
export function RowsSkeleton({ count = 4 }) {
  return (
    <Loading>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index}>
          <HStack gap={12}>
            <Bone width={48} height={48} />
            <VStack gap={10} fills>
              <Bone width="70%" />
              <Bone width="45%" />
            </VStack>
          </HStack>
        </Panel>
      ))}
    </Loading>
  );
}
