import { useNavigation, useRoute } from "@react-navigation/native";
import { View } from "react-native";

import InboxBell from "#/components/inbox/InboxBell";
import Button from "#/components/ui/Button";
import FloatingButton from "#/components/ui/FloatingButton";
import Screen from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import TopBar from "#/components/ui/TopBar";
import { useLayout } from "#/hooks/useLayout";
import { FORUMS } from "#/text/forums";
import { FORUM_TITLES } from "#/text/forumTitles";

/** The bar, the search and "Konu aç" around one `forum`, or around all. The search is the `ara` parameter. */
export default function ForumFrame({ forum, children }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { column, isWide } = useLayout();
  const newTopic = { label: FORUM_TITLES.newTopic, to: ["TopicEditor", forum && { forum: forum.id }] };

  return (
    <Screen>
      <TopBar isTab={!forum} title={forum ? FORUMS.name(forum) : FORUM_TITLES.forums}>
        {isWide && <Button isSmall icon="add" {...newTopic} />}
        {!forum && <InboxBell />}
      </TopBar>
      <View style={[column, { paddingBottom: 8 }]}>
        <SearchField
          label={forum ? FORUMS.searchIn : FORUMS.search}
          value={params?.ara}
          onChange={(q) => navigation.setParams({ ara: q || undefined })}
        />
      </View>
      {children}
      {!isWide && <FloatingButton {...newTopic} />}
    </Screen>
  );
}
