export interface DemoContact {
  name: string;
  email: string;
  phone: string;
  addressText: string;
  postcode: string;
  notes?: string;
}

/** Has the repeating job. */
export const BAKERY_CONTACT: DemoContact = {
  name: "Morning Loaf Bakery",
  email: "morning.loaf@example.com",
  phone: "(614) 555-0142",
  addressText: "88 Market Row, Columbus, OH",
  postcode: "43215",
  notes: "Come after the lunch rush. Park in the alley and ask for Inez.",
};

/** The demo business's own clients, who did not come through the marketplace. */
export const CONTACTS: DemoContact[] = [
  {
    name: "Margaret Ellison",
    email: "margaret.ellison@example.com",
    phone: "(614) 555-0117",
    addressText: "402 Sycamore Bend, Columbus, OH",
    postcode: "43206",
    notes: "Ring twice. The main shut-off is behind the dryer.",
  },
  {
    name: "Northgate Rentals",
    email: "northgate.rentals@example.com",
    phone: "(614) 555-0168",
    addressText: "1150 Beacon Terrace, Columbus, OH",
    postcode: "43201",
    notes: "Eight units. Put the unit number on the invoice.",
  },
  {
    name: "Renée Dubois",
    email: "renee.dubois@example.com",
    phone: "(614) 555-0110",
    addressText: "7 Birch Hollow, Columbus, OH",
    postcode: "43214",
    notes: "Friendly dog. Keep the side gate shut.",
  },
  {
    name: "Hector Salinas",
    email: "hector.salinas@example.com",
    phone: "(614) 555-0193",
    addressText: "59 Foundry Street, Columbus, OH",
    postcode: "43222",
  },
  BAKERY_CONTACT,
];
