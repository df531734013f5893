import { provinceOf } from "@tarim-agi/rules/places";
import { TYPE_NAMES } from "@tarim-agi/rules/wording";
import { View } from "react-native";

import PersonRow from "#/components/people/PersonRow";
import ProvinceFilter from "#/components/people/ProvinceFilter";
import Chip from "#/components/ui/Chip";
import PagedList from "#/components/ui/PagedList";
import Screen from "#/components/ui/Screen";
import SearchField from "#/components/ui/SearchField";
import { HStack } from "#/components/ui/Stacks";
import StateMessage from "#/components/ui/StateMessage";
import TopBar from "#/components/ui/TopBar";
import { useLayout } from "#/hooks/useLayout";
import { usePeopleSearch } from "#/hooks/usePeopleLists";
import { PEOPLE_LISTS } from "#/text/businessPage";
import { EXPERT_TITLES } from "#/text/expertTitles";
import { SERVICES } from "#/text/services";

import { TYPE_SLUGS, typeNamed } from "./typeSlugs";

export default function PeopleSearchScreen({ navigation, route: { params = {} } }) {
  const { column } = useLayout();
  const filters = {
    q: String(params.ara ?? "") || undefined,
    type: typeNamed(params.tur),
    province: provinceOf(Number(params.il))?.id,
  };
  const clear = () => navigation.setParams({ ara: undefined, tur: undefined, il: undefined });

  const chips = (
    <HStack wraps gap={6} style={{ rowGap: 0, paddingBottom: 4 }}>
      {Object.entries(TYPE_SLUGS).map(([type, tur]) => (
        <Chip
          key={type}
          role="checkbox"
          label={TYPE_NAMES[type]}
          isSelected={type === filters.type}
          onPress={() => navigation.setParams({ tur: type === filters.type ? undefined : tur })}
        />
      ))}
      <ProvinceFilter
        title={PEOPLE_LISTS.province}
        value={filters.province}
        onChange={(id) => navigation.setParams({ il: id?.toString() })}
      />
    </HStack>
  );

  return (
    <Screen>
      <TopBar title={EXPERT_TITLES.peopleSearch} />
      <View style={[column, { paddingBottom: 8 }]}>
        <SearchField
          label={PEOPLE_LISTS.search}
          value={filters.q}
          onChange={(q) => navigation.setParams({ ara: q || undefined })}
        />
      </View>
      <PagedList
        list={usePeopleSearch(filters)}
        renderItem={(person) => <PersonRow person={person} />}
        header={chips}
        empty={
          <StateMessage
            icon="people-outline"
            {...PEOPLE_LISTS.noMatch}
            action={{ label: SERVICES.widen.all, onPress: clear }}
          />
        }
        resetKey={JSON.stringify(filters)}
      />
    </Screen>
  );
}
