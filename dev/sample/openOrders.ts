import {
  approve,
  approved,
  assign,
  confirm,
  deliver,
  delivered,
  order,
  ordered,
  sendOut,
  ship,
  submit,
  type Story,
} from "./story";

/** Purchases between approval and closing. */
export const openOrders: Story[] = [
  {
    need: ["Stall fittings for the Chennai expo", "arjun", "MKT-01", "MKT/EVT/031"],
    why: "Hiring stands and lights costs more over two shows than owning them.",
    what: "Brochure stands, spotlights and a screen for a 3 × 6 m stall.",
    steps: approved(8),
    requests: [
      {
        to: "gurugram",
        lines: [
          [4, "Folding brochure stand, A4", 2_350],
          [6, "Clamp-on LED spotlight, 20 W", 1_125],
        ],
        steps: [submit(3), approve(1, "Please have these delivered a week before the show.")],
      },
      {
        to: "gurugram",
        lines: [[1, "Samsung 43-inch 4K display", 31_990]],
        steps: [
          ...ordered(3, {
            id: "171-6620945-3381127",
            seller: "Northstar Electronics",
            rupees: 30_490,
            invoice: "DEL4-882140",
          }),
          ship(2),
          sendOut(0),
        ],
      },
    ],
  },
  {
    need: ["Safety gear for the loading bay", "gurpreet", "OPS-02", "OPS/EHS/012"],
    why: "Eight contract loaders start next month, and each must be issued shoes and a vest.",
    what: "ISI-marked safety shoes and reflective vests.",
    steps: approved(6),
    requests: [
      {
        to: "pune",
        lines: [
          [8, "Karam steel-toe safety shoes", 1_420],
          [12, "Reflective safety vest", 189],
        ],
        steps: approved(2),
      },
    ],
  },
  {
    need: ["Debug probes for the new boards", "asha", "ENG-01", "ENG/OPEX/055"],
    why: "The new controller is not supported by our old probes, and first boards arrive this month.",
    what: "SWD debug probes, logic analysers and development boards for three benches.",
    steps: approved(13),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [3, "STLINK-V3SET debug probe", 4_250],
          [3, "8-channel USB logic analyser", 1_199.5],
        ],
        steps: [
          ...ordered(7, {
            id: "408-5512873-9034716",
            seller: "Circuit Bazaar",
            rupees: 16_120,
            invoice: "BLR7-204518",
          }),
          ...delivered(1),
        ],
      },
      {
        to: "bengaluru",
        lines: [[4, "STM32 Nucleo-H743ZI2 development board", 3_480]],
        steps: [
          ...ordered(3, {
            id: "405-2290761-4478302",
            seller: "Circuit Bazaar",
            rupees: 13_920,
            invoice: "BLR7-206093",
          }),
          ship(1),
        ],
      },
    ],
  },
  {
    need: ["Storage for the build server", "rohan", "ENG-02", "ENG/CAPEX/016"],
    why: "The build server's disks are 94% full, and old releases must be kept for seven years.",
    what: "Two 8 TB drives for the mirror, and a UPS so that a power cut cannot corrupt it.",
    steps: approved(10),
    requests: [
      {
        to: "bengaluru",
        lines: [[2, "Seagate IronWolf 8 TB NAS drive", 19_750]],
        steps: ordered(1, { id: "403-8841506-1172958", seller: "Deccan Infotech", rupees: 39_198 }),
      },
      { to: "bengaluru", lines: [[1, "APC 1500 VA line-interactive UPS", 14_600]], steps: [...approved(2), assign(1)] },
    ],
  },
  {
    need: ["Inspection lamps", "tanvi", "QLY-01", "QLY/OPEX/021"],
    why: "Solder bridges are slipping past final inspection under the ceiling lights.",
    what: "Magnifying LED lamps for both inspection tables.",
    steps: approved(12),
    requests: [
      {
        to: "pune",
        lines: [[2, "Magnifying LED lamp with clamp, 5×", 3_299]],
        steps: [
          ...approved(8),
          assign(7, "gurpreet"),
          order(6, { id: "407-3308412-6650239", seller: "M/s. R&K Traders", rupees: 6_598, invoice: "RK/1187" }),
          deliver(3, "The seller's own van brought it, with no tracking updates."),
          confirm(2),
        ],
      },
    ],
  },
];
