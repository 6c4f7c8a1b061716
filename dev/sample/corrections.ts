import {
  addOrder,
  approve,
  approved,
  assign,
  cancelOrder,
  closed,
  deactivateRequester,
  delivered,
  order,
  ordered,
  recordRefund,
  removeLastRefund,
  reportProblem,
  resubmit,
  returnRequest,
  sendBack,
  sendOut,
  ship,
  submit,
  takeOver,
  undoDecision,
  undoStatus,
  voidRecord,
  withdraw,
  type Story,
} from "./story";

/** Purchases that went wrong and were put right. */
export const corrections: Story[] = [
  {
    need: ["Desk set-up for two joiners", "asha", "ENG-02", "ENG/CAPEX/015"],
    why: "Two test engineers join this month, and their desks are bare.",
    what: "A monitor on an arm for each desk.",
    steps: approved(12),
    requests: [
      {
        to: "bengaluru",
        lines: [
          [2, "27-inch monitor", 15_000],
          [2, "Monitor arm", 2_600],
        ],
        steps: [
          ...ordered(7, {
            id: "408-3906124-7715530",
            seller: "Northline Retail",
            rupees: 29_000,
            invoice: "BLR8-9005",
          }),
          addOrder(7, { id: "408-6642087-1938254", seller: "Deskworks", rupees: 5_250 }),
          ...delivered(2),
          recordRefund(1, { orderId: "408-6642087-1938254", rupees: 2_400 }, "One arm arrived bent."),
        ],
      },
    ],
  },
  {
    need: ["Network for the test racks", "asha", "ENG-02", "ENG/OPEX/057"],
    why: "The racks share the office network, and a firmware download slows everyone's calls.",
    what: "A managed switch and patch leads.",
    steps: [
      submit(20),
      sendBack(19, "Please add a quote."),
      undoDecision(19, "That was meant for another NFA."),
      approve(19),
    ],
    requests: [
      {
        to: "bengaluru",
        lines: [[1, "TP-Link 16-port managed switch", 8_499]],
        steps: [
          ...approved(5),
          assign(4),
          returnRequest(2, "Discontinued. The 24-port model is ₹11,200, if that will do."),
        ],
      },
      {
        to: "bengaluru",
        lines: [[200, "Cat 6 patch lead, 2 m", 149]],
        steps: [
          submit(18),
          withdraw(18, "I typed 200 for 20."),
          resubmit(18, [20]),
          approve(17),
          assign(17),
          order(16, { id: "402-1187450-6620913", seller: "Circuit Bazaar", rupees: 298, invoice: "BLR7-198204" }),
          ...closed(10),
          takeOver(8, "gurpreet", "Imran is on leave, and finance asked about the amount."),
          order(
            8,
            { id: "402-1187450-6620913", seller: "Circuit Bazaar", rupees: 2_980, invoice: "BLR7-198204" },
            "A zero was missing; the invoice says ₹2,980.",
          ),
        ],
      },
    ],
  },
  {
    need: ["Toner for the dispatch printers", "gurpreet", "OPS-02", "OPS/OPEX/019"],
    why: "Both printers are on their last cartridge, and every consignment needs a printed challan.",
    what: "Four black cartridges and a spare drum.",
    steps: approved(14),
    requests: [
      {
        to: "pune",
        lines: [[4, "Toner, black", 1_400]],
        steps: [
          ...ordered(10, { id: "171-2200418-9034411", seller: "Inkwell Supplies", rupees: 5_480 }),
          cancelOrder(4, "171-2200418-9034411", "The seller cancelled it: out of stock."),
          order(4, { id: "171-8053376-2249108", seller: "Deccan Infotech", rupees: 5_600 }),
          ship(2),
          sendOut(1),
          undoStatus(1, "That update was for another parcel."),
        ],
      },
      {
        to: "pune",
        lines: [[1, "Printer drum unit", 4_150]],
        steps: [
          ...approved(11),
          assign(10),
          voidRecord(9, "No seller lists the genuine part. The service contract covers it."),
        ],
      },
    ],
  },
  {
    need: ["Keyboard for the layout workstation", "divya", "ENG-02", "ENG/OPEX/059"],
    why: "Three keys have failed on the shared workstation.",
    what: "One full-size mechanical keyboard.",
    steps: approved(13),
    requests: [
      {
        to: "bengaluru",
        lines: [[1, "Mechanical keyboard", 8_000]],
        steps: [
          ...ordered(9, { id: "405-7041865-1234905", seller: "Northstar Electronics", rupees: 8_000 }),
          ...delivered(3),
          reportProblem(2, "Not received. Reception has no parcel in my name."),
        ],
      },
    ],
  },
  {
    need: ["Reference weights", "tanvi", "QLY-01", "QLY/OPEX/018"],
    why: "The daily check of the balances uses weights that are past their calibration date.",
    what: "Two sets of class F1 weights in cases.",
    steps: approved(50),
    requests: [
      {
        to: "pune",
        lines: [[2, "Class F1 weight set, 1 g to 200 g", 9_400]],
        steps: [
          ...ordered(45, { id: "406-9925310-4471682", seller: "M/s. R&K Traders", rupees: 18_800, invoice: "RK/1102" }),
          ...delivered(41),
          reportProblem(40, "Damaged. One case is cracked and its weights are scratched."),
          addOrder(
            39,
            { id: "406-3318754-0926417", seller: "M/s. R&K Traders", rupees: 0 },
            "Free replacement of one set.",
          ),
          ...closed(33),
          recordRefund(31, { orderId: "406-9925310-4471682", rupees: 9_400 }, "The damaged set was collected."),
          removeLastRefund(30, "It was replaced, so no money comes back."),
        ],
      },
    ],
  },
  {
    need: ["Banners for the Jaipur roadshow", "arjun", "MKT-01", "MKT/EVT/030"],
    why: "The dealer in Jaipur offered us his showroom for a day.",
    what: "Four roll-up banner stands.",
    steps: [...approved(24), voidRecord(16, "The dealer called the roadshow off.")],
  },
  {
    need: ["Parts for the vibration fixture", "kiran", "ENG-01", "ENG/OPEX/056"],
    why: "The new sensor must pass a vibration test, and the outside lab is booked for two months.",
    what: "Accelerometers and clamps for a fixture of our own.",
    steps: [...approved(16), deactivateRequester(3)],
    requests: [
      {
        to: "pune",
        lines: [[4, "Three-axis accelerometer module", 1_150]],
        steps: [
          ...ordered(9, { id: "403-5570291-8836045", seller: "Circuit Bazaar", rupees: 4_600, invoice: "BLR7-203377" }),
          ...delivered(2),
        ],
      },
      {
        to: "pune",
        lines: [[8, "Toggle clamp, 225 kg", 640]],
        steps: [submit(8), sendBack(6, "The drawing shows four clamps. Are the others spares?")],
      },
      {
        to: "pune",
        lines: [[1, "Aluminium tooling plate, 300 × 300 mm", 5_900]],
        steps: [
          submit(9),
          sendBack(7, "Please ask the plant for an offcut first."),
          voidRecord(2, "Kiran has left, and the plant had a plate."),
        ],
      },
    ],
  },
];
