import { StyleSheet, View } from "react-native";
import { DEMO_CARDS, SUPPLIER_CARDS } from "../demoData.js";
import PanelButton from "./PanelButton.js";
import PanelSection from "./PanelSection.js";

const LABELED_CARDS = [
  ...Object.values(DEMO_CARDS),
  { ...SUPPLIER_CARDS[0], title: "Supplier list" },
];

export default function CardSection({ controls, onTap }) {
  const buttons = [
    ...LABELED_CARDS.map(({ title, label, uid }) => ({
      title,
      detail: label,
      tapCard: () => controls.tapCard(uid),
    })),
    { title: "New card", detail: "unregistered", tapCard: controls.tapNewCard },
    { title: "Same new card", detail: "again", tapCard: controls.tapNewCardAgain },
    { title: "Bank card", detail: "random UID", tapCard: controls.tapBankCard },
    { title: "Unreadable", detail: "no UID", tapCard: controls.tapUnreadableCard },
  ];

  return (
    <PanelSection title="Demo cards">
      <View style={styles.grid}>
        {buttons.map(({ title, detail, tapCard }) => (
          <PanelButton
            key={title}
            title={title}
            detail={detail}
            onPress={() => onTap({ title, isRead: tapCard() })}
            style={styles.card}
          />
        ))}
      </View>
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  card: { flexBasis: "22%", flexGrow: 1, paddingHorizontal: 0 },
});
