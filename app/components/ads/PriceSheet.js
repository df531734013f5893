import { priceField } from "@tarim-agi/rules/adFields";
import { hasSameUnit } from "@tarim-agi/rules/changes";
import { formatLiraAmount } from "@tarim-agi/rules/money";
import { cellsOf } from "@tarim-agi/rules/priceList";
import { object } from "@tarim-agi/rules/schemas/yup";
import { useState } from "react";

import Sheet from "#/components/ui/Sheet";
import SubmitButton from "#/components/ui/SubmitButton";
import { useForm } from "#/hooks/useForm";
import { changePrices } from "#/hooks/useOwnAds";
import { usePriceCheck } from "#/hooks/usePriceCheck";
import { useGoingPrice } from "#/hooks/useProducts";
import { toast } from "#/stores/messages";
import { COMMON } from "#/text/common";
import { OWN_ADS } from "#/text/ownAds";

import PriceField from "./PriceField";

export default function PriceSheet({ ad, onClose }) {
  const [seen, setSeen] = useState(ad);
  if (!hasSameUnit(seen, ad)) setSeen(ad);
  const perKg = useGoingPrice(ad.productId);
  const findSlip = usePriceCheck(() => ({ perKg, earlier: seen }));
  const form = useForm({
    schema: object({ price: priceField(() => ad.unit) }),
    initialValues: { price: formatLiraAmount(ad.price) },
    async save({ price }) {
      if (await findSlip([{ ...seen, price }])) return;
      await changePrices([seen], cellsOf([{ id: ad.id, price }]));
      onClose();
      toast(OWN_ADS.done.saved);
    },
  });

  return (
    <Sheet title={ad.title} onClose={onClose} footer={<SubmitButton form={form} label={COMMON.save} />}>
      <PriceField
        label={OWN_ADS.newPrice}
        unit={ad.unit}
        goods={ad}
        perKg={perKg}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.field("price")}
      />
    </Sheet>
  );
}
