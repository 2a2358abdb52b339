import type { Hue } from "@ringlet/domain/appearance/appearanceSchema";
import type { ContactChannel, SupportContact } from "@ringlet/domain/support/supportContactSchema";
import { getChannelUrl } from "@ringlet/domain/support/supportContacts";
import {
  describeContactChannel,
  describeSupportContact,
} from "@ringlet/i18n/describeSupportContact";
import type { LucideIcon } from "lucide-react-native";
import Backpack from "lucide-react-native/icons/backpack";
import ExternalLink from "lucide-react-native/icons/external-link";
import Globe from "lucide-react-native/icons/globe";
import HandHeart from "lucide-react-native/icons/hand-heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Phone from "lucide-react-native/icons/phone";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Siren from "lucide-react-native/icons/siren";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormatters } from "../../../hooks/useFormatters";
import { useServices } from "../../../hooks/useServices";
import { Button } from "../controls/Button";
import { Banner } from "../display/Banner";
import { RowContent } from "../lists/ListRow";

const CONTACT_APPEARANCE: Record<SupportContact["kind"], { icon: LucideIcon; hue: Hue }> = {
  emergency: { icon: Siren, hue: "rose" },
  crisis: { icon: HeartHandshake, hue: "teal" },
  youth: { icon: Backpack, hue: "violet" },
  childProtection: { icon: ShieldCheck, hue: "violet" },
  mentalHealth: { icon: HandHeart, hue: "violet" },
  directory: { icon: Globe, hue: "blue" },
};

const CHANNEL_ICONS: Record<ContactChannel["type"], LucideIcon> = {
  call: Phone,
  sms: MessageCircle,
  whatsApp: MessageCircle,
  website: ExternalLink,
};

export function SupportContactRow({ contact }: { contact: SupportContact }) {
  const { t } = useTranslation("support");
  const formatters = useFormatters();
  const { externalLinks } = useServices();
  const [failedChannel, setFailedChannel] = useState<ContactChannel | null>(null);

  function openChannel(channel: ContactChannel) {
    setFailedChannel(null);
    externalLinks.openUrl(getChannelUrl(channel)).catch(() => setFailedChannel(channel));
  }

  return (
    <View className="gap-2 px-3.5 pt-1 pb-3.5">
      <View accessible className="-mb-1.5 flex-row items-center gap-3">
        <RowContent
          {...CONTACT_APPEARANCE[contact.kind]}
          title={contact.name ?? t("emergencyName")}
          subtitle={describeSupportContact(contact, formatters)}
        />
      </View>
      {contact.channels.map((channel) => (
        <Button
          key={getChannelUrl(channel)}
          variant="secondary"
          icon={CHANNEL_ICONS[channel.type]}
          label={describeContactChannel(channel)}
          onPress={() => openChannel(channel)}
        />
      ))}
      {failedChannel && (
        <Banner
          tone="error"
          message={t(`openFailure.${failedChannel.type}`, { address: failedChannel.address })}
        />
      )}
    </View>
  );
}
