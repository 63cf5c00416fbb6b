import { SPARE_CARD_FIELDS } from "@naqra/domain/cardLifecycle";
import { getDeviceRole, getStaffRole } from "@naqra/domain/roles";
import { hashUid } from "@naqra/domain/uid";

/** Returns the functions that create and change a venue's devices, staff and cards. */
export function createSetupActions({ crypto, clock, ledger, devicesById, saveCard }) {
  /** Binds a device to `stand`, or as a manager when it is null, and adds its staff member. */
  function addDevice(stand) {
    const standId = stand?.id ?? null;
    const staffId = crypto.createUuid();
    const staffRole = getStaffRole(stand);
    ledger.staffById.set(staffId, { id: staffId, standId, role: staffRole, active: true });
    const device = {
      id: crypto.createUuid(),
      token: crypto.createUuid(),
      role: getDeviceRole(stand),
      firstBoundAt: new Date(clock.now()).toISOString(),
      stand,
      standId,
      staffId,
    };
    devicesById.set(device.id, device);
    return { ...device };
  }

  return {
    addManager: () => addDevice(null),

    /** Creates a stand, and returns a device that is bound to it. */
    addStand: ({ name, kind }) => addDevice({ id: crypto.createUuid(), name, kind }),

    async addCard({ uid, status = "active", balanceMinor = 0, validUntil = null }) {
      const id = crypto.createUuid();
      const uidHash = await hashUid({ venueId: ledger.venue.id, uid, sha256: crypto.sha256 });
      const card = {
        ...SPARE_CARD_FIELDS,
        id,
        uid,
        uidHash,
        status,
        balanceMinor,
        validUntil,
        termsAnswer: status === "spare" ? "none" : "accepted",
        isDepositDue: balanceMinor === 0 && validUntil === null,
      };
      saveCard(card);
      return { ...card };
    },

    revokeDevice({ id }) {
      devicesById.get(id).token = null;
    },

    /** Returns the device's new token. */
    rebindDevice({ id }) {
      const token = crypto.createUuid();
      devicesById.get(id).token = token;
      return token;
    },

    setStaffActive(staffId, active) {
      ledger.staffById.get(staffId).active = active;
    },
  };
}
